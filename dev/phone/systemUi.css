.system-dialog,
.notification {
  box-sizing: border-box;
  border: 0;
  border-radius: 22px;
  background: #2b2f36;
  color: #f8fafc;
  box-shadow: 0 8px 28px #00000059;
  font:
    15px/1.35 system-ui,
    sans-serif;

  button {
    min-height: 48px;
    padding: 0 16px;
    border: 0;
    background: none;
    color: #a8c7fa;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}

.system-dialog {
  width: 300px;
  padding: 22px 8px 8px;

  &::backdrop {
    background: #00000080;
  }

  h2,
  p {
    margin: 0 16px 10px;
  }

  h2 {
    font-size: 18px;
  }

  form {
    display: flex;
    justify-content: flex-end;
  }
}

.notification-list {
  position: fixed;
  inset: 44px 10px auto;
  z-index: 10001;
  display: grid;
  gap: 6px;
}

.notification .content {
  display: grid;
  width: 100%;
  padding: 12px 16px;
  color: inherit;
  font-weight: normal;
  text-align: left;

  small {
    color: #cbd5e1;
  }
}
