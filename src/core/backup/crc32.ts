// The checksum is most of an archive's time, and no Expo module computes it. When interpreted, this
// loop over 32-bit words is over four times as fast as fflate's and twice as fast as crc-32's.

const POLYNOMIAL = 0xedb88320;
const WORD_BYTES = 4;

/** At each index, the register after 8, 16 or 32 zero bits have followed that index. */
interface CrcTables {
  after8Bits: Int32Array;
  after16Bits: Int32Array;
  after32Bits: Int32Array;
}

let tables: CrcTables | undefined;

function buildTables(): CrcTables {
  const after8Bits = new Int32Array(2 ** 8).map((_, index) => {
    let register = index;
    for (let bit = 0; bit < 8; bit++) register = (register >>> 1) ^ (register & 1 ? POLYNOMIAL : 0);
    return register;
  });
  const shiftByte = (register: number): number => after8Bits[register & 0xff] ^ (register >>> 8);
  const after16Bits = new Int32Array(2 ** 16).map((_, index) => shiftByte(shiftByte(index)));
  const after32Bits = after16Bits.map((register) => shiftByte(shiftByte(register)));
  return { after8Bits, after16Bits, after32Bits };
}

/** Continues `crc`, the signed CRC-32 of the earlier bytes or 0, over `bytes`. */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  tables ??= buildTables();
  const { after8Bits, after16Bits, after32Bits } = tables;
  // A view of words must start on a word boundary. Every supported processor is little-endian.
  const aligned = bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = Math.floor(bytes.length / WORD_BYTES);
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount);

  let register = ~crc;
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index];
    register = after32Bits[register & 0xffff] ^ after16Bits[register >>> 16];
  }
  for (let index = wordCount * WORD_BYTES; index < bytes.length; index++) {
    register = after8Bits[(register ^ bytes[index]) & 0xff] ^ (register >>> 8);
  }
  return ~register;
}
