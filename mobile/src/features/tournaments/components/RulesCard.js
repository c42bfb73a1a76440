import { listTournamentRules } from '@feltnight/domain/planning';
import { Icon, ListCard, ListRow, SectionTitle } from '../../../components/index.js';

const RULE_ICONS = {
  points: 'star',
  rebuy: 'refresh',
  addOn: 'poker-chip',
  lateEntry: 'account-clock',
  finalTable: 'table-chair',
  knockouts: 'boxing-glove',
};

/** Renders nothing for a tournament without rules. */
export function RulesCard({ tournament }) {
  const rules = listTournamentRules(tournament);
  if (rules.length === 0) return null;
  return (
    <>
      <SectionTitle icon="clipboard-text" title="Rules" />
      <ListCard>
        {rules.map(({ kind, label, text }) => (
          <ListRow
            key={kind}
            accessible
            leading={<Icon name={RULE_ICONS[kind]} size={22} color="accent" />}
            title={label}
            subtitle={text}
            subtitleLineCount={3}
          />
        ))}
      </ListCard>
    </>
  );
}
