/** One size for every image, so that the list does not move when an image loads or finishes sending. */
export const MESSAGE_IMAGE_CLASSES = 'h-[220px] w-[200px] rounded-2xl';
