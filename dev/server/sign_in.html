<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Farm ID</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: light-dark(#eef2f5, #14191d);
        --surface: light-dark(#ffffff, #20272d);
        --text: light-dark(#1d2830, #e9eef2);
        --text-secondary: light-dark(#53626d, #a9b6c0);
        --primary: light-dark(#24587d, #8fc1e6);
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      form {
        display: grid;
        gap: 12px;
        box-sizing: border-box;
        width: min(380px, 100vw - 32px);
        padding: 28px 24px 16px;
        border-radius: 16px;
        background: var(--surface);
      }
      h1,
      p {
        margin: 0;
      }
      p {
        margin-bottom: 8px;
        color: var(--text-secondary);
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        min-height: 52px;
        padding: 0 14px;
        border: 1px solid var(--text-secondary);
        border-radius: 10px;
        background: none;
        color: inherit;
        font: inherit;
      }
      button {
        border: none;
        color: var(--primary);
        font-weight: 600;
        cursor: pointer;
      }
      button[value='continue'] {
        background: var(--primary);
        color: var(--surface);
      }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>Farm ID</h1>
      <p>
        Sign in to continue to Hedgerow. This development provider accepts any
        address.
      </p>
      <label for="email">E-mail</label>
      <input
        id="email"
        name="email"
        type="email"
        autocomplete="email"
        required
        autofocus />
      <button name="action" value="continue">Continue</button>
      <button name="action" value="cancel" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
