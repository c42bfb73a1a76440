import { PageHeader } from '../../../components/index.js';

export function OverviewPage() {
  return <PageHeader title="Overview" />;
}
