import { MAX_COORDINATE_DECIMAL_COUNT, roundCoordinate } from '@feltnight/domain/clubs';
import { RefusalError } from '@feltnight/domain/common';
import { useRequest } from '@feltnight/state';
import { Button, Group, SimpleGrid, Text } from '@mantine/core';
import { mdiCrosshairsGps } from '@mdi/js';
import { ErrorBanner, Icon, NumberField } from '../../../components/index.js';
import { TownField } from './TownField.jsx';

const COORDINATE_PROPS = { maxDecimalCount: MAX_COORDINATE_DECIMAL_COUNT, isSigned: true };

function requestBrowserPosition() {
  const userMessage = "The browser didn't share your location. Choose a town from the list.";
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) => reject(new RefusalError('location-unavailable', userMessage, { code })),
      { timeout: 10_000 },
    );
  });
}

export function LocationFields({ form: { control, setValue } }) {
  function setPosition({ lat, lng }) {
    setValue('lat', roundCoordinate(lat), { shouldDirty: true, shouldValidate: true });
    setValue('lng', roundCoordinate(lng), { shouldDirty: true, shouldValidate: true });
  }

  // A different town must not keep the previous town's coordinates.
  function clearPosition() {
    setValue('lat', '', { shouldDirty: true });
    setValue('lng', '', { shouldDirty: true });
  }

  const positionRequest = useRequest(async () => setPosition(await requestBrowserPosition()));

  return (
    <>
      <TownField control={control} onSelect={setPosition} onEdit={clearPosition} />
      <SimpleGrid cols={2} spacing="xs">
        <NumberField control={control} name="lat" label="Latitude" {...COORDINATE_PROPS} />
        <NumberField control={control} name="lng" label="Longitude" {...COORDINATE_PROPS} />
      </SimpleGrid>
      <Group gap="xs">
        <Text size="sm" c="dimmed" flex="1 1 220px">
          Choosing a town fills these in. They are rounded to about 1&nbsp;km, so they never point
          at a home.
        </Text>
        <Button
          variant="default"
          leftSection={<Icon path={mdiCrosshairsGps} />}
          loading={positionRequest.isPending}
          onClick={() => positionRequest.execute()}
        >
          Use my location
        </Button>
      </Group>
      <ErrorBanner error={positionRequest.error} />
    </>
  );
}
