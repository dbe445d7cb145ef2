const STYLE = `
  :root { color-scheme: dark light; --background: #0a0a0a; --surface: #0f1711; --foreground: #4dff7c; --muted: #35b95c; --danger: #ff6b61; }
  @media (prefers-color-scheme: light) {
    :root { --background: #edf2e4; --surface: #e0e8d4; --foreground: #0b2412; --muted: #38573f; --danger: #a8190f; }
  }
  body { margin: 0; background: var(--background); color: var(--foreground); font: 1rem/1.5 ui-monospace, Menlo, Consolas, monospace; }
  main { max-width: 30rem; margin: 0 auto; padding: 1rem 1rem 2rem; overflow-wrap: anywhere; }
  h1, h2, button { text-transform: uppercase; }
  h1 { font-size: 1.5rem; line-height: 1.25; }
  h2 { margin-top: 2rem; font-size: 1rem; }
  p, label { color: var(--muted); }
  a { color: var(--foreground); }
  input, button { box-sizing: border-box; width: 100%; min-height: 3.25rem; border-radius: 0; font: inherit; }
  input { margin: 0.375rem 0 1rem; padding: 0 0.75rem; border: 2px solid var(--muted); background: var(--surface); color: var(--foreground); }
  button { margin-top: 0.5rem; border: 2px dashed var(--danger); background: none; color: var(--danger); cursor: pointer; }
  [role='alert'] { padding: 0.75rem; border: 2px solid; color: var(--danger); }
`;

const escapeHtml = (text: string) =>
  text.replaceAll(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const renderPage = (title: string, content: string) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body><main><h1>${title}</h1>${content}</main></body>
</html>`;

const renderSupportLink = (email: string) =>
  `<p>If you can't sign in, write to <a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a> from your account's address.</p>`;

type FormOptions = { supportEmail: string | undefined; email?: string; errorMessage?: string };

export const renderDeletionForm = ({ supportEmail, email = '', errorMessage }: FormOptions): string =>
  renderPage(
    'Delete your Kitcall account',
    `<p>This deletes your account with all its shoots, lockbox codes, kits, gear, flags and photos, right away. It can't be undone.</p>
${errorMessage ? `<p role="alert">${escapeHtml(errorMessage)}</p>` : ''}
<form method="post">
<label for="email">Email</label>
<input id="email" name="email" type="email" autocomplete="username" value="${escapeHtml(email)}" required>
<label for="password">Password</label>
<input id="password" name="password" type="password" autocomplete="current-password" required>
<label for="confirmation">Type DELETE to confirm</label>
<input id="confirmation" name="confirmation" autocomplete="off" autocapitalize="characters" required>
<button>Delete account</button>
</form>
<h2>No password?</h2>
<p>If you signed in with Apple, open Kitcall and choose Settings, then Delete account.</p>
${supportEmail ? renderSupportLink(supportEmail) : ''}`,
  );

export const renderDeletedPage = (): string =>
  renderPage(
    'Account deleted',
    '<p>Your Kitcall account and all its data are gone. A phone that is still signed in erases its copy the next time it connects.</p>',
  );
