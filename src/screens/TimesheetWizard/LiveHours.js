import { useWatch } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { sumBy } from '../../domain/collections';
import { formatHours } from '../../domain/formatting';
import { parseWorkingTime } from '../../domain/timesheetForm';
import { calculateWorkerMinutes } from '../../domain/workingTime';

function calculateTypedMinutes(workerValues) {
  const workingTime = parseWorkingTime(workerValues);
  return workingTime ? calculateWorkerMinutes(workingTime) : 0;
}

export function WorkerHours({ form, path }) {
  const minutes = useWatch({
    control: form.control,
    name: path,
    compute: calculateTypedMinutes,
  });
  return (
    <AppText
      size="title"
      weight="semiBold"
      color="primary"
      isTabular
      hasCappedScale
    >
      {minutes > 0 ? formatHours(minutes) : '–'}
    </AppText>
  );
}

export function TotalHours({ form }) {
  const totalMinutes = useWatch({
    control: form.control,
    name: 'workerEntries',
    compute: workerValues => sumBy(workerValues, calculateTypedMinutes),
  });
  return (
    <Row accessible isSpread>
      <AppText color="textSecondary" hasCappedScale>
        Gesamt
      </AppText>
      <AppText size="title" weight="semiBold" isTabular hasCappedScale>
        {formatHours(totalMinutes)}
      </AppText>
    </Row>
  );
}
