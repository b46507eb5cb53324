package app.tactwell.clickengine

internal fun parseValues(text: String) = text.split(",").map(String::toDouble).toDoubleArray()

/** Runs one command for each line of standard input, then prints every event value. */
fun main() {
    val host = FakePlayerHost()
    val player = Player(host)
    for (line in generateSequence(::readlnOrNull)) {
        val (command, argument) = line.split(" ")
        when (command) {
            "start" -> player.start(parseValues(argument))
            "update" -> player.update(parseValues(argument))
            "signal" -> player.sendSignal(Signal.valueOf(argument))
            "advance" -> host.advanceClock(argument.toInt())
            else -> error("Unknown command: $command")
        }
    }
    println(host.eventValues.joinToString(","))
}
