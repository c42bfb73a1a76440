import { Icon } from '../../../components/index.js';
import classes from './Prompt.module.css';
import { SingleClickButton } from './SingleClickButton.jsx';

/** One line that names something due, with the button that deals with it. */
export function Prompt({ icon, actionLabel, children, ...buttonProps }) {
  return (
    <div role="status" className={classes.prompt}>
      <Icon path={icon} size={22} color="accent" />
      <span className={classes.text}>{children}</span>
      <SingleClickButton px="md" flex="none" {...buttonProps}>
        {actionLabel}
      </SingleClickButton>
    </div>
  );
}
