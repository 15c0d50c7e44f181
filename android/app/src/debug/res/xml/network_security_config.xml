<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- Metro and the simulator use HTTP, at an address that depends on the developer's network. -->
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
