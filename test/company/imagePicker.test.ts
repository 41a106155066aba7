import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { imagePicker } from '@/platform/imagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ uri })) }));

function mockPickedAsset(asset) {
  const resize = jest.fn();
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/saved.${format}` });
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///picked', width: 800, ...asset }],
  });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  return { resize };
}

test.each([
  ['image/heic', 'jpeg'],
  ['image/jpeg', 'jpeg'],
  ['image/png', 'png'],
  ['image/webp', 'png'],
])('saves %s as %s', async (mimeType, expectedFormat) => {
  mockPickedAsset({ mimeType });

  expect(await imagePicker.pickImage()).toEqual({ uri: `file:///cache/saved.${expectedFormat}` });
});

test.each([
  [4032, [[{ width: 1536 }]]],
  [800, []],
])(
  'never enlarges, and reduces only what is too wide (%i pixels)',
  async (width, expectedCalls) => {
    const { resize } = mockPickedAsset({ width });

    await imagePicker.pickImage();

    expect(resize.mock.calls).toEqual(expectedCalls);
  },
);

test('resolves with null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage()).toBeNull();
});
