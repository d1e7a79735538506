/** The fake issuer's 3-D Secure page. Each button records its result and reports it to the parent. */
export const CHALLENGE_PAGE_HTML = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>3-D Secure test page</title>
<style>
  body { display: grid; align-content: center; gap: 12px; box-sizing: border-box; height: 100vh; margin: 0; padding: 24px; font: 15px/1.4 system-ui, sans-serif; color: #1b2437; background: #fff; }
  h1 { margin: 0; font-size: 18px; }
  p { margin: 0 0 12px; color: #4b566b; }
  button { min-height: 48px; border: 1px solid #1d4ed8; border-radius: 6px; font: inherit; font-weight: 600; color: #1d4ed8; background: #fff; }
  button[value="true"] { color: #fff; background: #1d4ed8; }
</style>
<h1>3-D Secure test page</h1>
<p>A real card issuer asks for a one-time code here.</p>
<button value="true">Complete authentication</button>
<button value="false">Fail authentication</button>
<script>
  for (const button of document.querySelectorAll('button')) {
    button.addEventListener('click', async () => {
      const authenticated = button.value === 'true';
      await fetch(location.href, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ authenticated }),
      });
      parent.postMessage({ type: 'challenge_completed', authenticated }, '*');
    });
  }
</script>
</html>`;
