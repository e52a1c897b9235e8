/* Makes text inputs in the browser preview behave as on a phone: they grow with their text and draw no outline. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

/* A sheet starts below the screen, which must not make the page scrollable. */
#root {
  overflow: clip;
}
