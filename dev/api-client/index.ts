// A client of the API for Node, which the seed and the tests share. It checks each response
// against its schema.
export * from './dispatcher-requests';
export * from './driver-requests';
export * from './read-requests';
export * from './requests';
