import { useResultsCard, useStandingsCard } from '@feltnight/state';
import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiShareVariant } from '@mdi/js';
import { Icon, SkeletonRows } from '../../../components/index.js';
import { CardDialogBody } from './CardDialogBody.jsx';

function CardOrSkeleton({ card }) {
  return card ? <CardDialogBody card={card} /> : <SkeletonRows heights={[420]} />;
}

function ResultsCard({ tournament }) {
  return <CardOrSkeleton card={useResultsCard(tournament)} />;
}

function StandingsCard({ standings, league }) {
  return <CardOrSkeleton card={useStandingsCard(standings, league)} />;
}

// A closed Modal does not mount `children`, so a card's queries wait until it opens.
function ShareButton({ title, children }) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<Icon path={mdiShareVariant} />} onClick={open}>
        Share a picture
      </Button>
      <Modal opened={isOpen} onClose={close} title={title} size="lg">
        {children}
      </Modal>
    </>
  );
}

export function ShareResultsButton(props) {
  return (
    <ShareButton title="Share the results">
      <ResultsCard {...props} />
    </ShareButton>
  );
}

export function ShareStandingsButton(props) {
  return (
    <ShareButton title="Share the standings">
      <StandingsCard {...props} />
    </ShareButton>
  );
}
