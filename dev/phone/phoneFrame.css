.phone-frame {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  background: #dde7e1;
  color: #475569;
  font:
    13px/1.4 Literata-Regular,
    serif;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 24px);
    border: 0;
    border-radius: 36px;
    background: #f7faf8;
    box-shadow: 0 16px 48px #0f172a2e;
  }

  nav {
    width: 290px;
    max-height: 100%;
    overflow-y: auto;
  }

  h1,
  h2,
  strong {
    display: block;
    margin: 0;
    color: #0f172a;
    font:
      15px/1.4 Literata-SemiBold,
      serif;
  }

  h1 {
    font-size: 28px;
  }

  h2 {
    margin: 24px 0 8px;
  }

  a {
    border: 2px solid transparent;
    background: #ffffff;
    color: inherit;
    text-decoration: none;
  }

  a:hover {
    border-color: #86efac;
  }

  a[aria-current='true'] {
    border-color: #047857;
    background: #dcfce7;
  }

  .scenario {
    display: block;
    margin-top: 8px;
    padding: 8px 14px;
    border-radius: 14px;
  }

  .permission {
    display: inline-block;
    margin: 0 6px 6px 0;
    padding: 6px 12px;
    border-radius: 999px;
  }
}
