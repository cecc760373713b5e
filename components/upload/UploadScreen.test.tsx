import { formatCalendarDate } from '@clubform/domain/dates';
import { MAX_VIDEO_SIZE_BYTES } from '@clubform/domain/limits';
import { getFilmingTip } from '@clubform/domain/movements';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { Linking } from 'react-native';
import { PhotoPermissionSheet } from '@/components/media/PhotoPermissionSheet';
import { Button } from '@/components/ui/Button';
import { useImagePicker } from '@/hooks/media/useImagePicker';
import { addUpload } from '@/stores/uploadStore';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { UploadScreen } from './UploadScreen';

jest.mock('expo-video', () => require('@/tests/support/mockExpoVideo'));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
jest.mock('@/stores/uploadStore', () => ({ addUpload: jest.fn(async () => {}) }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const CLIP_URI = 'file:///cache/clip.mov';

function mockPicker({ granted = true, duration = 20_000 } = {}) {
  const result = { canceled: false, assets: [{ uri: CLIP_URI, duration, width: 4, height: 3 }] };
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
}

async function renderUpload({ sizeBytes = 5_000_000, ...picker } = {}) {
  mockPicker(picker);
  await renderScreen(<UploadScreen />, {
    services: { fileSystem: { getSizeBytes: async () => sizeBytes } },
  });
}

describe('UploadScreen', () => {
  it.each(['Choose from gallery', 'Record a clip'])(
    'starts an upload from "%s"',
    async (source) => {
      await renderUpload();
      await pressButton(source);
      fireEvent.press(screen.getByRole('checkbox', { name: 'Jump shot' }));

      await pressButton('Upload and analyze');

      await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/videos'));
      expect(addUpload.mock.calls[0][0]).toEqual({
        uri: CLIP_URI,
        sizeBytes: 5_000_000,
        durationSec: 20,
        teamId: TEAM_ID,
        movementLabel: 'Jump shot',
        practicedOn: formatCalendarDate(new Date()),
      });
    },
  );

  it('recovers a clip that was recorded while the system ended the app', async () => {
    const assets = [{ type: 'video', uri: CLIP_URI, duration: null }];
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets });

    await renderUpload();

    expect(await screen.findByText('5 MB')).toBeOnTheScreen();
  });

  it('accepts a clip whose duration the picker omits', async () => {
    await renderUpload({ duration: null });

    await pressButton('Choose from gallery');

    expect(await screen.findByText('5 MB')).toBeOnTheScreen();
  });

  it('asks for a movement before uploading', async () => {
    await renderUpload();
    await pressButton('Choose from gallery');

    await pressButton('Upload and analyze');

    expect(await screen.findByText('Pick a movement or type one.')).toBeOnTheScreen();
    expect(addUpload).not.toHaveBeenCalled();
  });

  it('shows the filming tip of a typed movement', async () => {
    await renderUpload();

    fireEvent.changeText(screen.getByLabelText('Movement'), 'pushups');

    expect(await screen.findByText(getFilmingTip('Push-up', 'basketball'))).toBeOnTheScreen();
  });

  it.each([
    [{ duration: 90_000 }, /This clip is 1:30/],
    [{ sizeBytes: 1.5 * MAX_VIDEO_SIZE_BYTES }, /This clip is 300 MB/],
    [{ sizeBytes: 0 }, /couldn't open that clip/],
  ])('rejects %o with %s', async (clip, message) => {
    await renderUpload(clip);

    await pressButton('Choose from gallery');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload and analyze' })).toBeNull();
  });

  it.each([
    ['cancelled', { canceled: true, assets: null }],
    [
      'too long',
      { canceled: false, assets: [{ uri: 'file:///cache/long.mov', duration: 90_000 }] },
    ],
  ])('keeps a recorded clip when its replacement is %s', async (_name, result) => {
    await renderUpload();
    await pressButton('Record a clip');
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);

    await pressButton('Replace');
    await pressButton('Choose from gallery');

    await screen.findByRole('button', { name: 'Replace', disabled: false });
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled();
    expect(screen.getByText('0:20 · 5 MB')).toBeOnTheScreen();
  });

  it("previews a clip without stopping the user's music", async () => {
    await renderUpload();

    await pressButton('Record a clip');

    const { player } = (await screen.findByTestId('video-view')).props;
    expect(player).toMatchObject({ muted: true, audioMixingMode: 'auto' });
  });

  it('guards against leaving once a clip is recorded', async () => {
    await renderUpload();

    await pressButton('Record a clip');

    await waitFor(() =>
      expect(usePreventRemove).toHaveBeenLastCalledWith(true, expect.any(Function)),
    );
  });

  it.each([
    ['Choose from gallery', 'Allow access to your gallery'],
    ['Record a clip', 'Allow access to your camera'],
  ])('offers the settings when "%s" is denied', async (source, title) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderUpload({ granted: false });
    await pressButton(source);

    await pressButton('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
  });

  it('treats a permission refused while the camera launches as denied', async () => {
    await renderUpload();
    const error = Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    ImagePicker.launchCameraAsync.mockRejectedValue(error);

    await pressButton('Record a clip');

    expect(await screen.findByText('Allow access to your camera')).toBeOnTheScreen();
  });

  it('picks a clip once the permission is granted in the settings', async () => {
    await renderUpload({ granted: false });
    await pressButton('Choose from gallery');
    await screen.findByText('Allow access to your gallery');
    mockPicker();

    await pressButton('Try again');

    expect(await screen.findByText('0:20 · 5 MB')).toBeOnTheScreen();
  });
});

describe('useImagePicker', () => {
  function PhotoButton({ onPicked }) {
    const { pickImage, permissionSheet } = useImagePicker();
    return (
      <>
        <Button label="Add photo" onPress={() => pickImage().then(onPicked)} />
        <PhotoPermissionSheet {...permissionSheet} />
      </>
    );
  }

  it('returns the picked photo', async () => {
    const onPicked = jest.fn();
    mockPicker();
    await renderScreen(<PhotoButton onPicked={onPicked} />);

    await pressButton('Add photo');

    await waitFor(() =>
      expect(onPicked).toHaveBeenCalledWith({ uri: CLIP_URI, width: 4, height: 3 }),
    );
  });

  it('explains a denied permission', async () => {
    mockPicker({ granted: false });
    await renderScreen(<PhotoButton />);

    await pressButton('Add photo');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
