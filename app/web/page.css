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
