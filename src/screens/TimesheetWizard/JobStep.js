import { useQuery } from '@tanstack/react-query';
import { Column } from '../../components/Layout';
import {
  formatDistance,
  formatUngroupedNumber,
  joinDetails,
} from '../../domain/formatting';
import { useDependencies } from '../../hooks/useDependencies';
import { FIELD_LABELS } from '../../labels';
import { suggestJobNumber } from '../../services/jobNumbers';
import { BillingDateFields } from './BillingDateFields';
import { ClientField } from './ClientField';
import { SuggestionField } from './SuggestionField';

function toLocationSuggestion({ location, distanceKm }) {
  return {
    text: location,
    label: joinDetails([
      location,
      distanceKm > 0 && formatDistance(distanceKm),
    ]),
    otherValues: { distanceKm: formatUngroupedNumber(distanceKm) },
  };
}

export function JobStep({ form, settings, suggestions }) {
  const { database } = useDependencies();
  const { data: nextJobNumber } = useQuery({
    queryKey: ['nextJobNumber'],
    queryFn: () => suggestJobNumber(database),
  });
  return (
    <Column gap="l">
      <SuggestionField
        form={form}
        name="jobNumber"
        nextFieldName="location"
        label={FIELD_LABELS.jobNumber}
        autoCapitalize="characters"
        autoCorrect={false}
        suggestions={
          nextJobNumber
            ? [
                {
                  text: nextJobNumber,
                  label: `${nextJobNumber} übernehmen`,
                  icon: 'plus',
                },
              ]
            : []
        }
      />
      <ClientField form={form} />
      <BillingDateFields form={form} holidayState={settings.holidayState} />
      <SuggestionField
        form={form}
        name="location"
        label={FIELD_LABELS.location}
        placeholder="Straße, Ort oder Bauteil"
        autoCorrect={false}
        suggestions={suggestions.locations.map(toLocationSuggestion)}
      />
    </Column>
  );
}
