import type {ChineseMessages} from '../types';

export const en = {
  addPhoto: 'Add photo',
  takePhoto: 'Take a photo',
  chooseFromGallery: 'Choose from gallery',
  openSettings: 'Open Settings',
  cameraDenied:
    'Axleport may not use the camera. Choose a photo from the gallery, or allow the camera in Settings.',
  galleryDenied: 'Axleport may not open your photos. You can allow it in Settings.',
  cameraUnavailable: 'The camera is not available. Choose a photo from the gallery.',
  photo: 'Photo',
  viewPhoto: 'View photo',
  removePhoto: 'Remove photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  uploading: 'Uploading',
  willUploadLater: 'Will upload later',
  history: {attached: 'Photo added', detached: 'Photo removed'},
  errors: {
    alreadyAttached: 'This photo already belongs to a record.',
    locked: 'This photo is part of a decided record and stays with it.',
    notAnImage: 'Choose a JPEG, PNG or WebP photo.',
    tooLarge: 'This photo is too large. The limit is {{limit}} KB.',
    tooMany: 'At most {{limit}} photos can be added here.',
  },
};

export const zh: ChineseMessages<typeof en> = {
  addPhoto: '添加照片',
  takePhoto: '拍照',
  chooseFromGallery: '从相册选择',
  openSettings: '打开设置',
  cameraDenied: 'Axleport 没有相机权限。请从相册选择，或在设置中允许使用相机。',
  galleryDenied: 'Axleport 没有相册权限，可在设置中开启。',
  cameraUnavailable: '相机不可用，请从相册选择。',
  photo: '照片',
  viewPhoto: '查看照片',
  removePhoto: '移除照片',
  zoomIn: '放大',
  zoomOut: '缩小',
  uploading: '上传中',
  willUploadLater: '稍后上传',
  history: {attached: '已添加照片', detached: '已移除照片'},
  errors: {
    alreadyAttached: '此照片已属于其他记录。',
    locked: '此照片属于已审核的记录，不能移除。',
    notAnImage: '请选择 JPEG、PNG 或 WebP 照片。',
    tooLarge: '照片过大，上限为 {{limit}} KB。',
    tooMany: '此处最多添加 {{limit}} 张照片。',
  },
};
