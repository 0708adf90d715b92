import {
  createContentSnapshot,
  parseContentSnapshot,
} from '../../src/domain/snapshot';
import { buildMaterialLine, buildTimesheet } from '../../test-utils/builders';

test('writes sorted keys without ids, timestamps and empty fields', () => {
  expect(createContentSnapshot(buildTimesheet({ location: 'Halle' }))).toBe(
    '{"billingDate":"2027-01-08","dayType":"normal","distanceKm":0,"jobNumber":"K-1001","location":"Halle",' +
      '"workerEntries":[{"breakMinutes":30,"end":"15:30","name":"Jonas Weber","start":"07:00"}]}',
  );
});

test('gives the same snapshot after parsing it', () => {
  const snapshot = createContentSnapshot(
    buildTimesheet({
      materialLines: [buildMaterialLine({ quantity: 0, unit: '' })],
    }),
  );

  expect(createContentSnapshot(parseContentSnapshot(snapshot))).toBe(snapshot);
});
