import { HOUSE_RULES_QUERY } from '@feltnight/api/queries';
import { useQuery } from '@feltnight/state';
import { PageHeader, QueryState } from '../../../components/index.js';
import { useConfirmedQuery } from '../../../hooks/useConfirmedQuery.js';
import { useClub } from '../../../navigation/clubContext.js';
import { HouseRulesForm } from '../components/HouseRulesForm.jsx';

export function HouseRulesPage() {
  const query = useConfirmedQuery(useQuery(HOUSE_RULES_QUERY, { clubId: useClub().id }));
  return (
    <>
      <PageHeader
        title="House rules"
        description="Members read them in the app, from the club's menu."
      />
      <QueryState query={query} skeletonHeights={[160, 160]}>
        {(houseRules) => <HouseRulesForm storedValues={{ rules: houseRules?.rules ?? [] }} />}
      </QueryState>
    </>
  );
}
