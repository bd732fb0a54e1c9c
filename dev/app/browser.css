/* On a phone, a multiline input grows with its text and shows focus by its caret alone. */
textarea {
  field-sizing: content;
  outline: none;
}
