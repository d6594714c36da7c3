<resources>
  <string name="app_name">Pindesk</string>
</resources>
