<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark light">
    <title>Your Moonquill code</title>
  </head>
  <body style="margin:0;padding:0;background:#100c36">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#100c36">
      <tr>
        <td align="center" style="padding:32px 16px;font-family:ui-rounded,'Nunito','Segoe UI',Helvetica,Arial,sans-serif">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;border-radius:28px;background-color:#2a2578;background-image:linear-gradient(#1b1650,#2a2578 48%,#2c5490)">
            <tr>
              <td align="center" style="padding:40px 24px">
                <p style="margin:0;font-size:22px;font-weight:700;color:#ffffff"><span style="color:#ffc857">&#9733;</span> Moonquill</p>
                <h1 style="margin:28px 0 8px;font-size:28px;line-height:34px;color:#ffffff">Story time is one step away</h1>
                <p style="margin:0 0 24px;font-size:16px;line-height:23px;color:#d3d6f7">Type this code into the app to sign in.</p>
                <p style="margin:0;padding:18px 0 18px 8px;border-radius:20px;background:#ffc857;font-size:38px;font-weight:800;letter-spacing:8px;color:#241b52">{{ code }}</p>
                <p style="margin:24px 0 0;font-size:16px;line-height:23px;color:#d3d6f7">It works once, for the next {{ lifetime_minutes }} minutes.</p>
              </td>
            </tr>
          </table>
          <p style="max-width:360px;margin:20px 0 0;font-size:14px;line-height:20px;color:#b3b6dd">Didn't ask for a code? You can ignore this e-mail. Nobody can sign in without it.</p>
        </td>
      </tr>
    </table>
  </body>
</html>
