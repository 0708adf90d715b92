import { screen } from '@testing-library/react-native';
import { AppError } from '../../src/domain/AppError';
import { createTestDependencies } from '../../test-utils/dependencies';
import { createSignedTimesheet } from '../../test-utils/records';
import {
  expectText,
  openScreen,
  pressButtons,
} from '../../test-utils/userActions';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await createSignedTimesheet(dependencies.database);
  await openScreen(dependencies, /K-1001/, 'PDF ansehen und teilen');
});

test('shows a toast and a retry after a render failure', async () => {
  dependencies.renderPdf.mockRejectedValueOnce(
    new AppError('pdfRenderFailed', 'Timeout'),
  );
  await pressButtons('Teilen');
  expectText('PDF konnte nicht erstellt werden');

  await pressButtons('Erneut versuchen');

  expectText('Exportiert');
});

test.each([
  ['Ja', 'Exportiert'],
  ['Nein', 'Unterschrieben'],
])('the answer %j to "PDF gesendet?" gives %s', async (answer, expected) => {
  dependencies.shareFile.mockResolvedValue('unknown');

  await pressButtons('Teilen', answer);

  expectText(expected);
});

test('zooms in beyond the fitted scale', async () => {
  await pressButtons('Vergrößern');

  const { scale, minScale } = screen.UNSAFE_getByType('HtmlView').props;
  expect(scale).toBeGreaterThan(minScale);
});
