html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #3fb9f2;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Two rings, so that one shows on the page, on sky and in the dark. */
:focus-visible:not(input, textarea) {
  outline: 2px solid #04283b;
  outline-offset: -2px;
  box-shadow: 0 0 0 2px #fff;
}

/* It takes the focus only to start the keyboard and screen readers there. */
main:focus-visible:not(input, textarea) {
  outline: 0;
  box-shadow: none;
}

/* Grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
