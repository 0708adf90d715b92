import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareFile } from '../../src/adapters/shareFile';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  path: '/cache/a #1.pdf',
  mimeType: 'application/pdf',
  subject: 'K-1',
};

const OUTCOMES_BY_PLATFORM = {
  ios: [
    [{ success: true, message: 'com.apple.UIKit.activity.Mail' }, 'completed'],
    [{ success: false, dismissedAction: true }, 'cancelled'],
  ],
  android: [
    [{ success: true }, 'completed'],
    [{ success: true, message: 'com.example.mail/.Compose' }, 'unknown'],
    [{ success: false, dismissedAction: true }, 'unknown'],
  ],
};

test.each(OUTCOMES_BY_PLATFORM[Platform.OS])(
  'maps %j to %s',
  async (result, expected) => {
    Share.open.mockResolvedValue(result);

    expect(await shareFile(FILE)).toBe(expected);
  },
);

test('passes an encoded file URL, no message, and failOnCancel=false', async () => {
  Share.open.mockResolvedValue({ success: true });

  await shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/a%20%231.pdf',
    type: 'application/pdf',
    subject: 'K-1',
    failOnCancel: false,
  });
});
