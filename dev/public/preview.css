html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font:
    15px/1.4 Inter-Regular,
    system-ui,
    sans-serif;
}
#root {
  display: flex;
  overflow: clip;
}
/* A phone has overlay scroll bars. */
#root * {
  scrollbar-width: none;
}

.desktop {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 40px;
  overflow: auto;
  background: #c9d1de;
  color: #14233a;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 10px solid #0d1624;
  border-radius: 32px;
  background: #183d72;
}
.phone.landscape {
  width: min(844px, 100vw - 48px);
  height: 390px;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.switches {
  display: grid;
  gap: 12px;
  width: 230px;
}
.switches :is(h1, p) {
  margin: 0;
}

.switches button,
dialog button {
  min-height: 48px;
  border: 0;
  border-radius: 24px;
  background: #e0ecf7;
  color: #183d72;
  font: inherit;
  cursor: pointer;
}
.switches button:first-of-type,
dialog button:first-of-type {
  background: #183d72;
  color: #fff;
}

dialog {
  box-sizing: border-box;
  width: 320px;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  text-align: center;
  overflow-wrap: anywhere;
}
dialog::backdrop {
  background: #0a14248c;
}
dialog form {
  display: grid;
  gap: 12px;
}
