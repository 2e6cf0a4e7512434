export const media = {
  signature: 'Signature',
  open: 'View picture: {{title}}',
  loadFailed: "Couldn't load the picture",
  noPosition: 'No position recorded',
  quantity: 'Delivered quantity: {{quantity}}',
};
