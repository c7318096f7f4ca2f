<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>言叶日语</title>
    <link rel="icon" href="data:," />
    <style>
      /* The font family that JapaneseText names, mapped to fonts that are already installed. */
      @font-face {
        font-family: JapaneseSans;
        src: local('Noto Sans CJK JP'), local('HiraginoSans-W3');
      }
      @font-face {
        font-family: JapaneseSans;
        font-weight: bold;
        src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      /* Tailwind's browser reset would override placeholderTextColor. */
      #root ::placeholder,
      #root :placeholder-shown {
        color: var(--placeholderTextColor);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
