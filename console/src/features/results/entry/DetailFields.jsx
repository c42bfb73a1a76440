import { Button, NativeSelect } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import {
  AmountField,
  FormField,
  Icon,
  listLeagueOptions,
  Panel,
} from '../../../components/index.js';
import classes from './ResultForm.module.css';

/** The title, date, league and amounts of a `useResultForm`. `onDateChange` receives the date. */
export function DetailFields({ resultForm, leagues, onDateChange }) {
  const { form, tournament, hasExtras, setHasExtras } = resultForm;
  const { control } = form;
  const amountProps = { control, currency: tournament.currency };
  return (
    <Panel aria-label="Tournament">
      <div className={classes.details}>
        <FormField control={control} name="title" label="Title" className={classes.wideField} />
        <FormField
          control={control}
          name="date"
          label="Date"
          type="date"
          onInput={(event) => onDateChange?.(event.currentTarget.value)}
        />
        <AmountField name="buyIn" label={`Buy-in (${tournament.currency})`} {...amountProps} />
        <FormField
          control={control}
          name="leagueId"
          label="League"
          component={NativeSelect}
          className={classes.wideField}
          data={listLeagueOptions(leagues, 'No league')}
        />
        {hasExtras && (
          <>
            <AmountField
              name="rebuy"
              label={`Rebuy (${tournament.currency})`}
              placeholder="As the buy-in"
              {...amountProps}
            />
            <AmountField
              name="addOn"
              label={`Add-on (${tournament.currency})`}
              placeholder="0"
              {...amountProps}
            />
          </>
        )}
        {!hasExtras && (
          <Button
            variant="subtle"
            leftSection={<Icon path={mdiPlus} />}
            className={classes.extrasButton}
            onClick={() => setHasExtras(true)}
          >
            Add-ons and knockouts
          </Button>
        )}
      </div>
    </Panel>
  );
}
