import { IconTile, ListCard, ListRow } from '../../../components/index.js';

export function NothingScheduledCard() {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="calendar-blank" size={44} />}
        title="Nothing scheduled"
        subtitle="The next tournament will show up here."
        subtitleLineCount={3}
      />
    </ListCard>
  );
}
