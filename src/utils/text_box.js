// A blank text box draws nothing, unlike a blank sticky note or table.
export function isBlankTextBox({kind, payload}) {
  return kind === 'text' && payload.text.trim() === '';
}
