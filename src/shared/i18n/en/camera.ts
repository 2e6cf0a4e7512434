export const camera = {
  title: 'Camera',
  deniedTitle: 'Camera access is off',
  deniedMessage:
    "Photos must be taken on the spot, so they can't come from your gallery. Open settings, allow Kilopost to use the camera, then come back.",
  cameraFailed: "The camera isn't available. Close other apps that use it.",
  captureFailed: "Couldn't take the photo. Check that this phone has free space and try again.",
  takePhoto: 'Take photo',
  turnTorchOn: 'Turn the torch on',
  turnTorchOff: 'Turn the torch off',
  viewfinderStamp: { withPosition: 'Position found', withoutPosition: 'No position yet' },
  photoStamp: {
    withPosition: '{{time}} · position saved',
    withoutPosition: '{{time}} · no position',
  },
  reviewTitle: 'Is the photo clear?',
  newPhoto: 'The photo you just took',
  retake: 'Retake',
  save: 'Save photo',
  discardTitle: 'Discard this photo?',
  discardMessage: "It hasn't been saved yet.",
  keepPhoto: 'Keep photo',
};
