import { formatCountdown } from '@feltnight/domain/common';

export function CountdownDigits({ remainingSec, className }) {
  return (
    <div
      role="timer"
      className={`${className} tabular`}
      data-final-minute={remainingSec <= 60 || undefined}
    >
      {formatCountdown(remainingSec)}
    </div>
  );
}
