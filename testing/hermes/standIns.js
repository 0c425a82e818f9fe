// What the phones provide and the command-line Hermes lacks. Node runs with the same stand-ins.

globalThis.Intl = {
  NumberFormat: function () {
    this.format = String;
  },
  DateTimeFormat: function () {
    this.format = () => 'a date';
  },
  Collator: function () {
    this.compare = (a, b) => Number(a > b) - Number(a < b);
  },
};

globalThis.TextEncoder = function () {
  this.encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
};

globalThis.TextDecoder = function () {
  this.decode = (bytes) => decodeURIComponent(escape(String.fromCharCode(...bytes)));
};

// eslint-disable-next-line no-extend-native -- this Hermes predates it
Array.prototype.at = function (index) {
  return this[index < 0 ? this.length + index : index];
};
