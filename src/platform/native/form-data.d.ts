/** React Native's FormData also accepts a file by URI, which the DOM's declaration lacks. */
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
