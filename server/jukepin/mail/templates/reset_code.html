{#- Tables and inline styles, since many mail clients drop style sheets and flexible layout. -#}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0a0d14 !important; }
      .card { background: #151922 !important; border-color: #2c3038 !important; }
      .text { color: #f2f4f8 !important; }
      .secondary { color: #a3abba !important; }
      .code { background: #212a3d !important; border-color: #344364 !important; color: #7ba5ff !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #f1f3f7;">
  <div style="display: none;">Your code is {{ code }}. It works for {{ lifetime_min }} minutes.</div>
  <table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f1f3f7;">
    <tr>
      <td align="center" style="padding: 32px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; font: 500 15px/1.45 Figtree, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
          <tr>
            <td class="text" style="padding: 0 4px 20px; color: #101624; font-size: 20px; font-weight: 700;">
              <img src="{{ mark_url }}" alt="" width="30" height="40" style="margin-right: 6px; vertical-align: middle;">
              <span style="vertical-align: middle;">Jukepin</span>
            </td>
          </tr>
          <tr>
            <td class="card" style="padding: 24px 20px; border: 1px solid #e0e3e9; border-radius: 18px; background: #ffffff;">
              <h1 class="text" style="margin: 0; color: #101624; font-size: 24px; font-weight: 900; letter-spacing: -0.5px; line-height: 1.15;">Reset your password</h1>
              <p class="secondary" style="margin: 8px 0 20px; color: #4f596b;">Enter this code on the page where you asked for it.</p>
              <p class="code" style="margin: 0; padding: 16px 0 16px 5px; border: 1px solid #bdccf0; border-radius: 14px; background: #e4eaf9; color: #2254cc; font-size: 30px; font-weight: 700; letter-spacing: 5px; text-align: center;">{{ code }}</p>
              <p class="secondary" style="margin: 12px 0 0; color: #4f596b; font-size: 13px; text-align: center;">It works once, for {{ lifetime_min }} minutes.</p>
            </td>
          </tr>
          <tr>
            <td class="secondary" style="padding: 20px 4px 0; color: #4f596b; font-size: 13px;">
              <p style="margin: 0 0 8px;"><strong class="text" style="color: #101624;">Didn’t ask for this?</strong> Ignore this e-mail and your password stays the same.</p>
              <p style="margin: 0;">Never share this code. Nobody from Jukepin or a venue will ask for it.</p>
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
