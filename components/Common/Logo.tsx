import Svg, {Circle, Path} from 'react-native-svg';

interface LogoProps {
  size: number;
}

export const Logo = ({size}: LogoProps) => (
  <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
    <Circle cx={48} cy={48} r={47} fill="#334155" />
    <Circle cx={48} cy={48} r={40} fill="#0f172a" />
    <Path
      d="M9.3 58c12-9 24-7 37 0s27 9 40.4 0a40 40 0 0 1-77.4 0z"
      fill="#14b8a6"
    />
    <Path
      d="M16 72c11-6 21-5 31 0s22 5 33 0a40 40 0 0 1-64 0z"
      fill="#0f766e"
    />
    <Path
      d="M48 13v7M65.5 17.7l-2 3.5M30.5 17.7l2 3.5M78.3 30.5l-3.5 2M17.7 30.5l3.5 2M83 48h-6M13 48h6"
      stroke="#94a3b8"
      strokeWidth={2.5}
      strokeLinecap="round"
    />
    <Path
      d="M33 38l15 10 21-17"
      fill="none"
      stroke="#f8fafc"
      strokeWidth={4.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    <Circle cx={48} cy={48} r={4} fill="#5eead4" />
  </Svg>
);
