<!doctype html>
<!-- A provider's sign-in window ends here. The app reads the result from its URL and closes it. -->
<html lang="en">
  <meta charset="utf-8" />
  <title>Spokeway</title>
</html>
