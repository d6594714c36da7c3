<!doctype html>
<!-- Metro adds the phone's entry point to this page, so the preview needs a page of its own. -->
<title>Pindesk</title>
<script>
  location.replace('/preview.html' + location.search);
</script>
