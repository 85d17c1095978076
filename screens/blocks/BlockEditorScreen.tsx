export function BlockEditorScreen(): null {
  return null;
}
