html {
  height: 100%;
  overflow: hidden;
  background: #2b2f2b;
}

/* The transform confines fixed-position dialogs to the phone-wide body. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  transform: translate(0);
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
}

/* Focus in a sheet that is still rising would otherwise scroll its container. */
[role='dialog'] > div {
  overflow: clip !important;
}

input:focus,
textarea:focus {
  outline: none;
}

.developer-tool {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 6px 10px;
  border: 0;
  background: #101310;
  color: #fff;
  color-scheme: dark;
  font: 12px NotoSans-Medium;
}

.developer-tool label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
}

.developer-tool select {
  max-width: 150px;
  font: inherit;
}

.desk-chooser {
  inset: 30% 0 auto;
  border-radius: 8px;
}

@media (min-width: 900px) {
  .switch-panel {
    position: fixed;
    top: 16px;
    left: calc(100% + 16px);
    flex-direction: column;
    align-items: stretch;
    width: 170px;
    padding: 16px;
    border-radius: 12px;
  }
}
