import { isIPv6 } from 'node:net';

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;
const ZONE_SUFFIX = /%.*/;
const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns an IPv4 address as it is, and the /64 prefix of an IPv6 address, because one subscriber has all of it. */
export function getAddressKey(address = ''): string {
  const unmappedAddress = address.replace(IPV4_MAPPED_PREFIX, '').replace(ZONE_SUFFIX, '');
  if (!isIPv6(unmappedAddress)) return unmappedAddress;

  const [leadingGroups = [], trailingGroups = []] = unmappedAddress
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill('0');
  return [...leadingGroups, ...zeroGroups, ...trailingGroups]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map((group) => Number.parseInt(group, 16).toString(16))
    .join(':');
}
