import { File } from 'expo-file-system';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FilePicker, PickedFile } from '../platform';

const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/png', 'image/jpeg', 'image/webp'];
// The server scales a plan down to this size, so a larger upload gains nothing.
const MAX_PHOTO_EDGE_PIXELS = 4096;

function createPickedFile(uri: string, sizeBytes: number): PickedFile {
  // Android requires a type for each part. The server detects the format from the content.
  const part = { uri, name: 'upload', type: 'application/octet-stream' };
  return { sizeBytes, appendTo: (formData, fieldName) => formData.append(fieldName, part) };
}

async function pickPhoto(): Promise<PickedFile | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    // iOS returns HEIC data labelled as JPEG, unless these options make it encode the photo again.
    assetRepresentationMode: 'compatible',
    quality: 0.9,
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
  });
  if (response.didCancel) {
    return null;
  }

  const photo = response.assets?.[0];
  if (!photo?.uri) {
    throw new Error(
      `launchImageLibrary returned no asset: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
    );
  }
  return createPickedFile(photo.uri, photo.fileSize ?? 0);
}

async function pickDocument(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: DOCUMENT_MIME_TYPES });
  return file && createPickedFile(file.uri, file.size);
}

export const filePicker: FilePicker = { pickPhoto, pickDocument };
