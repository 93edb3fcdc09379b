import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {check, request} from 'react-native-permissions';
import {photoPicker} from '../../native/photoPicker';
import {expectRefusal} from '../support/expectRefusal';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  check: jest.fn(),
  request: jest.fn(),
  PERMISSIONS: {IOS: {CAMERA: 'ios.permission.CAMERA'}},
}));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  jest.mocked(request).mockResolvedValue('granted');
});

test('the iOS type image/jpg becomes image/jpeg', async () => {
  jest.mocked(launchCamera).mockResolvedValue({assets: [{type: 'image/jpg', base64: '/9j/'}]});
  expect(await photoPicker.pickPhoto('camera')).toEqual({
    status: 'picked',
    file: {contentType: 'image/jpeg', base64: '/9j/'},
  });
});

test('a blocked iOS camera is reported without opening it', async () => {
  jest.mocked(request).mockResolvedValue('blocked');
  expect(await photoPicker.pickPhoto('camera')).toEqual({status: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a blocked camera is detected without prompting', async () => {
  jest.mocked(check).mockResolvedValue('blocked');
  expect(await photoPicker.isCameraDenied()).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test('Android opens the camera without requesting a permission', async () => {
  Platform.OS = 'android';
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});
  await photoPicker.pickPhoto('camera');
  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
] as const)('the response %j gives the status %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await photoPicker.pickPhoto('camera')).toEqual({status});
});

test('an unsupported gallery image is refused', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({assets: [{type: 'image/gif', base64: 'R0lG'}]});
  await expectRefusal(photoPicker.pickPhoto('gallery'), 'media.notAnImage');
});
