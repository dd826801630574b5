<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sandbox Bank</title>
    <link rel="icon" href="/assets/favicon.png" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/layout.css" />
  </head>
  <body>
    <main class="bank column">
      <h1>Sandbox Bank</h1>
      <p class="muted">Choose an account to link to Pennyburrow. No real money moves here.</p>
      <form method="post">
        <input type="hidden" name="nickname" value="Everyday Checking" />
        <button class="account" name="last4" value="6789">
          Everyday Checking <span class="muted">•••• 6789</span>
        </button>
      </form>
      <form method="post">
        <input type="hidden" name="nickname" value="Rainy Day Savings" />
        <button class="account" name="last4" value="4321">
          Rainy Day Savings <span class="muted">•••• 4321</span>
        </button>
      </form>
      <form method="post" class="panel">
        <h2>Another account</h2>
        <label
          >Account name <input name="nickname" required maxlength="60" pattern=".*\S.*"
        /></label>
        <label
          >Last 4 digits
          <input name="last4" required inputmode="numeric" pattern="\s*(\d\s*){4}" title="4 digits"
        /></label>
        <button class="primary">Link account</button>
      </form>
    </main>
  </body>
</html>
