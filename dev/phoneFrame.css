body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
  margin: 0;
  background: #0a0316;
  color: #cdbbeb;
  font: 15px/1.5 system-ui;
}
iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #241244;
  border-radius: 40px;
}
iframe.landscape {
  width: 844px;
  height: 390px;
}
aside {
  width: 240px;
}
h1 {
  color: #ffd24a;
}
button {
  padding: 10px 18px;
  border: 1px solid #5b2bb8;
  border-radius: 20px;
  background: #241244;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
