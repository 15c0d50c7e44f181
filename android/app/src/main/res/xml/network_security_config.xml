<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <!-- The host of DEVICE_BASE_URL. A release build fails if the two differ. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">192.168.20.1</domain>
    </domain-config>
</network-security-config>
