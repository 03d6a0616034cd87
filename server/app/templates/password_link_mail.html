{# Tables and inline styles, because many mail clients ignore style sheets. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ text.subject }}</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #f6f8fa">
  <table role="presentation" align="center" cellspacing="0" cellpadding="0"
    style="max-width: 480px; color: #171c23; font: 16px/24px Inter, system-ui, Arial, sans-serif">
    <tr>
      <td style="padding: 0 0 16px; color: #1459c7; font-size: 20px; font-weight: 700">Rodestein</td>
    </tr>
    <tr>
      <td style="padding: 24px; border: 1px solid #dde2e8; border-radius: 18px; background: #ffffff">
        <h1 style="margin: 0; font-size: 24px; line-height: 30px">{{ text.subject }}</h1>
        <p style="margin: 12px 0 24px">{{ introduction }}</p>
        <a href="{{ url }}"
          style="display: block; padding: 16px 24px; border-radius: 14px; background: #1459c7; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ text.action }}</a>
        <p style="margin: 24px 0 0; color: #57616e; font-size: 14px; line-height: 20px">{{ text.footnote }}</p>
      </td>
    </tr>
  </table>
</body>
</html>
