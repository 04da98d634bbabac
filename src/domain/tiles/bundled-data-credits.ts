import { CC_BY, OGL, type Credit } from '../licences';

export const LOCALITY_CREDITS: Credit[] = [
  { name: 'GeoNames', licence: CC_BY, notice: 'geonames.org' },
  {
    name: 'Office for National Statistics',
    licence: OGL,
    notice:
      'Contains OS data © Crown copyright and database right. Contains Royal Mail data © Royal Mail copyright and database right.',
  },
];

const OSTN15_NOTICE = [
  'Copyright and database rights Ordnance Survey Limited 2016.',
  'Redistribution and use in source and binary forms, with or without modification, are permitted provided that the following conditions are met:',
  '1. Redistributions of source code must retain the above copyright notice, this list of conditions and the following disclaimer.',
  '2. Redistributions in binary form must reproduce the above copyright notice, this list of conditions and the following disclaimer in the documentation and/or other materials provided with the distribution.',
  'THIS SOFTWARE IS PROVIDED BY THE COPYRIGHT HOLDERS AND CONTRIBUTORS "AS IS" AND ANY EXPRESS OR IMPLIED WARRANTIES, INCLUDING, BUT NOT LIMITED TO, THE IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS FOR A PARTICULAR PURPOSE ARE DISCLAIMED. IN NO EVENT SHALL THE COPYRIGHT HOLDER OR CONTRIBUTORS BE LIABLE FOR ANY DIRECT, INDIRECT, INCIDENTAL, SPECIAL, EXEMPLARY, OR CONSEQUENTIAL DAMAGES (INCLUDING, BUT NOT LIMITED TO, PROCUREMENT OF SUBSTITUTE GOODS OR SERVICES; LOSS OF USE, DATA, OR PROFITS; OR BUSINESS INTERRUPTION) HOWEVER CAUSED AND ON ANY THEORY OF LIABILITY, WHETHER IN CONTRACT, STRICT LIABILITY, OR TORT (INCLUDING NEGLIGENCE OR OTHERWISE) ARISING IN ANY WAY OUT OF THE USE OF THIS SOFTWARE, EVEN IF ADVISED OF THE POSSIBILITY OF SUCH DAMAGE.',
].join('\n\n');

/** The notices of `assets/grids/LICENSES.md`. */
export const GRID_CREDITS: Credit[] = [
  {
    name: 'rdtrans2018',
    licence: CC_BY,
    notice: 'Nederlandse Samenwerking Geodetische Infrastructuur (NSGI)',
  },
  {
    name: 'bd72lb72_etrs89lb08',
    licence: CC_BY,
    notice: 'IGN/NGI Belgium, © 2014-2016 Nicolas Simon',
  },
  { name: 'S-JTSK v1710', licence: CC_BY, notice: '© ČÚZK' },
  { name: 'JTSK03 – JTSK', licence: CC_BY, notice: '© 2013 GKÚ Bratislava' },
  { name: 'EPSG v12.029', licence: null, notice: '© IOGP' },
  { name: 'OSTN15', licence: 'BSD-2-Clause', notice: OSTN15_NOTICE },
];
