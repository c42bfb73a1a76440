import { useDocumentTitle } from '@mantine/hooks';

export function usePageTitle(title) {
  useDocumentTitle(`${title} · Feltnight`);
}
