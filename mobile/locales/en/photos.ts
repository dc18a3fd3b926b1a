export const photos = {
  choose: '{{label}}: choose a picture',
  take: '{{label}}: use the camera',
  replaceHint: 'Tap to replace.',
  uploading: 'Uploading…',
  pickerFailed: 'We couldn’t get that picture. Try another one.',
  cameraBlocked: {
    title: 'Camera access is off',
    message: 'Allow the camera in your phone’s settings, or choose a picture from the gallery.',
    confirm: 'Open settings',
  },
};
