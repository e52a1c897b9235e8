/* Makes text inputs in the browser preview behave as on a phone: they grow with their text and draw no outline. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}
