<!doctype html>
<title>Overwing tool</title>
<link rel="icon" href="data:," />
<script src="/vendor/canvaskit.js"></script>
<script>
  CanvasKitInit({ locateFile: (name) => `/vendor/${name}` }).then((canvasKit) => {
    globalThis.CanvasKit = canvasKit;
  });
</script>
