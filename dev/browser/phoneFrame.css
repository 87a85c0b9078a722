body:has(> .phone-frame) {
  display: grid;
  place-items: center;
  background: #dde1e8;
}
.phone-frame {
  width: min(390px, 100vw);
  height: min(844px, 100vh);
  border: 0;
}
