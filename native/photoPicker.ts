import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import {check, PERMISSIONS, request} from 'react-native-permissions';
import {AppError} from '../domain/core/errors';
import {IMAGE_CONTENT_TYPES, PHOTO_MAX_EDGE_PIXELS, PHOTO_QUALITY} from '../domain/media/records';
import type {PhotoPicker} from '../src/services/types';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  includeBase64: true,
  maxWidth: PHOTO_MAX_EDGE_PIXELS,
  maxHeight: PHOTO_MAX_EDGE_PIXELS,
  quality: PHOTO_QUALITY,
  // Makes iOS convert HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

/**
 * On iOS the picker opens a black viewfinder instead of reporting a denial, so the permission is checked first.
 * Android uses the system camera app, which needs no permission.
 */
export const photoPicker: PhotoPicker = {
  isCameraDenied: async () =>
    Platform.OS === 'ios' && (await check(PERMISSIONS.IOS.CAMERA)) === 'blocked',

  async pickPhoto(source) {
    if (source === 'camera' && Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission !== 'granted') {
        return {status: permission === 'unavailable' ? 'unavailable' : 'denied'};
      }
    }
    const {didCancel, errorCode, assets} = await (
      source === 'camera' ? launchCamera : launchImageLibrary
    )(PICKER_OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    if (errorCode && source === 'camera') {
      return {status: 'unavailable'};
    }
    const {base64, type} = assets?.[0] ?? {};
    // iOS reports JPEG as the unregistered type image/jpg.
    const contentType = IMAGE_CONTENT_TYPES.find(
      candidate => candidate === type?.replace('/jpg', '/jpeg'),
    );
    if (!base64 || !contentType) {
      throw new AppError('media.notAnImage');
    }
    return {status: 'picked', file: {contentType, base64}};
  },
};
