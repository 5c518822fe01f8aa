/* Phone-width column on a desktop browser. */
@media (min-width: 600px) {
  body {
    background: #dedcea;
  }

  #root {
    max-width: 400px;
    margin: 0 auto;
    box-shadow: 0 0 40px #140e3229;
  }
}

/* Phones draw neither a focus ring on text fields nor react-native-web's teal switch thumb. */
input,
textarea,
div[tabindex]:not([role='radio'], [role='tab']) {
  outline: none;
}

div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

div:has(+ div + input[role='switch']) {
  height: 26px;
  width: 46px;
  margin-inline: -3px;
  border-radius: 13px !important;
}

.street-label span {
  position: absolute;
  white-space: nowrap;
  font:
    11px Inter_400Regular,
    sans-serif;
  paint-order: stroke;
}

.notification-banner {
  position: fixed;
  z-index: 10000;
  inset: 12px 12px auto;
  max-width: 376px;
  margin: 0 auto;
  padding: 14px 16px;
  border: 0;
  border-radius: 20px;
  background: #fff;
  color: #1d1b2a;
  box-shadow: 0 6px 24px #140e3247;
  font:
    15px/21px Inter_400Regular,
    sans-serif;
  text-align: left;
  white-space: pre-line;
}
