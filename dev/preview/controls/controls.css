body {
  margin: 0;
  background: #dde3e6;
  color: #111827;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 24px;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, calc(100vh - 64px));
  border: 8px solid #04222b;
  border-radius: 36px;
  overflow: hidden;
  background: white;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: #04222b;
  color: white;
}

aside {
  display: grid;
  gap: 12px;
  width: 320px;
}

h1 {
  margin: 0;
  font-size: 22px;
}

fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  margin: 0;
  padding: 12px 16px 16px;
  border: 0;
  border-radius: 16px;
  background: white;
}

legend {
  float: left;
  font-weight: 600;
}

label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}

input[type='file'] {
  max-width: 190px;
}

button {
  padding: 8px 16px;
  border: 1px solid #00707a;
  border-radius: 999px;
  background: none;
  color: #00707a;
  font: inherit;
  cursor: pointer;
}

p {
  margin: 0;
  color: #59636b;
}
